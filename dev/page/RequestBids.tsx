import { BidCard } from './BidCard';
import { asPartner, devApi, live } from './devApi';
import { Problem } from './Problem';
import { stageNames, when, won } from './wording';

export function RequestBids({ id }: { id: string }) {
  const { data: request } = devApi.useRequestQuery(id, live);
  const { data: bids } = devApi.useBidsQuery(id, live);
  const [withdraw, withdrawal] = devApi.useWithdrawMutation();
  const [backOut, backingOut] = devApi.useBackOutMutation();
  if (!request || !bids) {
    return <p className="quiet">Loading…</p>;
  }
  const { deal, status } = request;
  const canChoose = status === 'open' || status === 'closed';

  return (
    <>
      <p className="quiet">
        Up to {won(request.priceMax)} over {request.termMonths} months.
        <br />
        Bids close {when(request.deadline)}.
      </p>
      {request.notes && <p className="typed">{request.notes}</p>}
      {status === 'open' && bids.items.length === 0 && (
        <p className="card">No bids yet. They appear here as they come.</p>
      )}
      {bids.items.map(bid => (
        <BidCard key={bid.id} bid={bid} canChoose={canChoose} />
      ))}
      {canChoose && (
        <button className="danger" onClick={() => withdraw(id)}>
          Withdraw the request
        </button>
      )}
      {deal && (
        <div className="row">
          <strong>{stageNames[deal.stage]}</strong>
          {deal.stage !== 'delivered' && deal.stage !== 'cancelled' && (
            <button className="danger" onClick={() => backOut(id)}>
              Back out
            </button>
          )}
          {deal.photoPaths.map(path => (
            <img
              key={path}
              className="thumb"
              src={`${asPartner}${path}?size=thumb`}
              alt="Delivery"
            />
          ))}
          {deal.cancelReason && (
            <p className="typed whole">{deal.cancelReason}</p>
          )}
        </div>
      )}
      <Problem error={withdrawal.error ?? backingOut.error} />
    </>
  );
}
