import { useState } from 'react';
import { devApi, live } from './devApi';
import { Problem } from './Problem';
import { RequestBids } from './RequestBids';
import { RequestForm } from './RequestForm';
import { productNames, statusNames } from './wording';

export function Customer() {
  const { data: requests, error } = devApi.useRequestsQuery(undefined, live);
  const [openId, setOpenId] = useState<string>();
  return (
    <>
      <p className="quiet">
        This stands in for the customers' own product, and calls the partner
        API.
      </p>
      <RequestForm onPosted={setOpenId} />
      <h2>Requests, by latest bid</h2>
      <Problem error={error} />
      <ul className="list">
        {requests?.map(
          ({ id, brand, model, productType, region, status, bidCount }) => (
            <li key={id} className="stack">
              <button
                className="row plain"
                aria-expanded={id === openId}
                onClick={() => setOpenId(id === openId ? undefined : id)}
              >
                <strong>
                  {brand} {model}
                </strong>
                <span className="badge" data-state={status}>
                  {statusNames[status]}
                </span>
                <span className="quiet whole">
                  {productNames[productType]} · {region} · {bidCount}{' '}
                  {bidCount === 1 ? 'bid' : 'bids'}
                </span>
              </button>
              {id === openId && <RequestBids id={id} />}
            </li>
          ),
        )}
      </ul>
    </>
  );
}
