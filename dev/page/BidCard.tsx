import type { PartnerBid } from '@chulgo/domain';
import { asPartner, devApi } from './devApi';
import { Problem } from './Problem';
import { serviceNames, won } from './wording';

export function BidCard({
  bid,
  canChoose,
}: {
  bid: PartnerBid;
  canChoose: boolean;
}) {
  const [select, { error, isLoading }] = devApi.useSelectMutation();
  const { dealer } = bid;
  const terms = [
    `${bid.termMonths} months`,
    `${won(bid.totalCost)} in all`,
    bid.residualValue > 0 && `${bid.residualPct}% residual`,
    bid.discount > 0 && `${won(bid.discount)} off`,
    ...bid.services.map(({ type }) => serviceNames[type]),
  ];
  return (
    <article
      className="card stack tight"
      aria-label={`Bid from ${dealer.name}`}
    >
      <div className="row">
        <p>
          <strong className="figure">{won(bid.monthlyPayment)}</strong> a month
        </p>
        {canChoose && (
          <button
            className="primary"
            disabled={isLoading}
            onClick={() => select(bid)}
          >
            Select
          </button>
        )}
        {bid.status === 'selected' && (
          <span className="badge" data-state="selected">
            Chosen
          </span>
        )}
      </div>
      <p className="quiet">{terms.filter(Boolean).join(' · ')}</p>
      {bid.comment && <p className="typed">{bid.comment}</p>}
      <div className="dealer">
        {dealer.photoUrl && (
          <img
            className="thumb"
            src={`${asPartner}${dealer.photoUrl}?size=thumb`}
            alt=""
          />
        )}
        <div>
          <strong>
            {dealer.name} · {dealer.dealership}
          </strong>
          <p className="quiet">{dealer.specialtyBrands.join(', ')}</p>
          <p className="quiet typed">{dealer.intro}</p>
        </div>
      </div>
      <Problem error={error} />
    </article>
  );
}
