import { BidForm } from '../screens/bids/BidForm';
import { DealDetail } from '../screens/customers/DealDetail';
import { RequestDetail } from '../screens/requests/RequestDetail';
import { TemplateForm } from '../screens/templates/TemplateForm';
import { Templates } from '../screens/templates/Templates';

/**
 * A request, a deal and all that they lead to. A tab that links to them lists
 * them in its own stack, so that Back returns to where the dealer was.
 */
export const linkedScreens = {
  RequestDetail,
  BidForm,
  Templates,
  TemplateForm,
  DealDetail,
};
