import { Card } from '../../components/Card';
import { LeaveAccountRows } from '../../components/LeaveAccountRows';
import { layout } from '../../styles';

export function AccountCard() {
  return (
    <Card style={layout.menu}>
      <LeaveAccountRows />
    </Card>
  );
}
