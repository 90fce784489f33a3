export default {
  product: { lease: 'Lease', rental: 'Rental', instalment: 'Instalment' },
  service: {
    tint: 'Window tint',
    dashcam: 'Dashcam',
    ppf: 'Paint protection film',
    coating: 'Coating',
  },
  stage: {
    consultation: 'Consultation',
    contract: 'Contract',
    deliveryDate: 'Delivery date',
    checklist: 'Service checklist',
    photos: 'Delivery photo proof',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
  },
  bidStatus: {
    submitted: 'Bid submitted',
    withdrawn: 'Withdrawn',
    selected: 'Selected',
    lost: 'Lost',
  },
  requestStatus: {
    open: 'Open',
    closed: 'Awaiting choice',
    selected: 'Dealer chosen',
    expired: 'Expired',
  },
  dealerStatus: {
    draft: 'Not submitted',
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
    suspended: 'Suspended',
  },
  downPaymentKind: { prepayment: 'Prepayment', deposit: 'Deposit' },
  period: {
    today: 'Today',
    week: 'Week',
    month: 'Month',
    '3months': '3 months',
  },
};
