import type { StaticScreenProps } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { BidStatus, Period } from '@chulgo/domain';
import { RequestList } from './RequestList';

function RequestDetail(_props: StaticScreenProps<{ requestId: string }>) {
  return <RequestList />;
}

function BidForm(_props: StaticScreenProps<{ requestId: string }>) {
  return <RequestList />;
}

function MyBids(
  _props: StaticScreenProps<
    { status?: BidStatus; period?: Period } | undefined
  >,
) {
  return <RequestList />;
}

function Templates() {
  return <RequestList />;
}

function TemplateForm(
  _props: StaticScreenProps<{ templateId?: string } | undefined>,
) {
  return <RequestList />;
}

export default createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    RequestList,
    RequestDetail,
    BidForm,
    MyBids,
    Templates,
    TemplateForm,
  },
});
