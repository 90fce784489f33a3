import { configureStore } from '@reduxjs/toolkit';
import { ThemeProvider } from '@rneui/themed';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Provider } from 'react-redux';
import { hourMs } from '@chulgo/domain';
import { noteServerTime } from '../../api/clock';
import { Button } from '../../components/Button';
import { ConfirmProvider, useConfirm } from '../../components/confirm';
import { Countdown } from '../../components/Countdown';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { FormScroll } from '../../components/FormScroll';
import { Input } from '../../components/Input';
import { PagedList } from '../../components/PagedList';
import { ReasonDialog } from '../../components/ReasonDialog';
import { SearchField } from '../../components/SearchField';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { sessionExpired, sessionOpened } from '../../store/lifecycle';
import { reducer } from '../../store/reducer';
import { fonts, themes } from '../../theme';
import { aDealer, at, start } from './rig/samples';

const store = configureStore({ reducer });
const wrapper = ({ children }) => (
  <Provider store={store}>
    <ThemeProvider theme={themes.light}>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ThemeProvider>
  </Provider>
);
const show = element => render(element, { wrapper });
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

async function tap(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(0);
}

jest.setTimeout(120_000);
jest.useFakeTimers();

test('a countdown follows the server, renders only when its words change, and turns rust in the last hour', async () => {
  noteServerTime(start, 0);
  const onRender = jest.fn();
  show(
    <Profiler id="countdown" onRender={onRender}>
      <Countdown deadline={at(3_930)} />
    </Profiler>,
  );
  await pass(20_000);
  expect(screen.getByText('1 hr 5 min left')).toHaveStyle({
    color: themes.light.lightColors.muted,
  });
  expect(onRender).toHaveBeenCalledTimes(1);

  await pass(hourMs);
  expect(screen.getByText('05:10 left')).toHaveStyle({ color: '#B4471B' });
  await pass(310_000);
  expect(screen.getByText('Closed')).toBeVisible();
});

test('a search waits for a pause, never rewrites what is being typed, and can be cleared from outside', async () => {
  const searches = [];
  function Filter() {
    const [query, setQuery] = useState('');
    searches.push(query);
    return (
      <>
        <SearchField label="Search" value={query} onSearch={setQuery} />
        <Button title="Clear filters" onPress={() => setQuery('')} />
      </>
    );
  }
  show(<Filter />);
  for (const typed of ['그', '그랜', '그랜저 ']) {
    fireEvent.changeText(screen.getByLabelText('Search'), typed);
    await pass(100);
  }
  await pass(300);
  expect(searches).toEqual(['', '그랜저']);
  expect(screen.getByLabelText('Search').props.value).toBe('그랜저 ');

  await tap('Clear filters');
  expect(screen.getByLabelText('Search').props.value).toBe('');
});

test('a reason is required, sent once for a double tap, and kept when sending fails', async () => {
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce({ code: 'rate_limited', retryAfterSeconds: 700 });
  const onClose = jest.fn();
  show(
    <ReasonDialog
      draftKey="reject"
      title="Reject?"
      confirm="Reject"
      suggestions={['Blurry ID']}
      onSubmit={onSubmit}
      onClose={onClose}
    />,
  );
  await tap('Reject');
  expect(screen.getByText('This is required.')).toBeVisible();

  await tap('Blurry ID');
  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));
  await tap('Reject');
  expect(onSubmit.mock.calls).toEqual([['Blurry ID']]);
  expect(screen.getByText(/Try again in 12 min/)).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();

  await tap('Reject');
  expect(onSubmit).toHaveBeenLastCalledWith('Blurry ID');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a reason outlasts an ended session, returns only to its own question, and goes when the dialog is closed', async () => {
  const signIn = () => {
    const { drafts } = store.getState();
    const unsent = {
      drafts,
      ticks: [],
      refusedTicks: [],
      contacts: [],
      uploads: [],
    };
    store.dispatch(
      sessionOpened({ me: aDealer({ role: 'reviewer' }), unsent }),
    );
  };
  async function ask(about) {
    show(<ReasonDialog draftKey={about} title="Reject?" confirm="Reject" />);
    await pass(0);
    return screen.getByLabelText('Reason');
  }
  signIn();
  fireEvent.changeText(await ask('first'), 'The card is cut off');
  store.dispatch(sessionExpired());
  screen.unmount();

  signIn();
  expect(await ask('second')).toHaveDisplayValue('');
  screen.unmount();
  expect(await ask('first')).toHaveDisplayValue('The card is cut off');
  screen.unmount();
  expect(await ask('first')).toHaveDisplayValue('');
});

test('a question is declined when the screen that asked it goes away', async () => {
  const answers = [];
  function Asker() {
    const confirm = useConfirm();
    const ask = async () =>
      answers.push(await confirm({ title: 'Sure?', confirm: 'Yes' }));
    return <Button title="Ask" onPress={ask} />;
  }
  show(<Asker />);
  await tap('Ask');
  await tap('Yes');
  await tap('Ask');
  screen.rerender(<View />);
  await pass(0);
  expect(answers).toEqual([true, false]);
  expect(screen.queryByText('Sure?')).toBeNull();
});

test('a list shows loading, failure, emptiness, and its stored rows when offline', async () => {
  const refetch = jest.fn();
  const list = query => (
    <PagedList
      query={{ refetch, ...query }}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<Text>Nothing yet</Text>}
    />
  );
  show(list({ isFetching: true }));
  expect(screen.getByLabelText('Loading')).toBeVisible();

  screen.rerender(list({ isError: true, error: { code: 'unavailable' } }));
  await tap('Retry');
  expect(refetch).toHaveBeenCalledTimes(1);

  screen.rerender(list({ currentData: { pages: [{ items: [] }] } }));
  expect(screen.getByText('Nothing yet')).toBeVisible();

  const page = { items: [{ id: 'Grandeur' }] };
  screen.rerender(
    list({
      isError: true,
      error: { code: 'offline' },
      currentData: { pages: [page, page] },
    }),
  );
  expect(screen.getAllByText('Grandeur')).toHaveLength(1);
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a segmented group tells a screen reader which choice is made', () => {
  const onChange = jest.fn();
  const options = [36, 48].map(value => ({ value, label: `${value}` }));
  show(
    <Segmented label="Term" options={options} value={36} onChange={onChange} />,
  );
  expect(
    screen.getByRole('radio', { name: '36', checked: true }),
  ).toBeEnabled();
  fireEvent.press(screen.getByRole('radio', { name: '48', checked: false }));
  expect(onChange.mock.calls).toEqual([[48]]);
});

test('a field that the keyboard covers is scrolled into view with the line under it', () => {
  show(
    <FormScroll>
      <Input aria-label="Comment" />
    </FormScroll>,
  );
  const scroll = screen.UNSAFE_getByType(ScrollView);
  const placedAt = (top, height) => report => report(0, top, 390, height);
  scroll.instance.getNativeScrollRef = () => ({
    measureInWindow: placedAt(100, 300),
  });
  View.prototype.measureInWindow.mockImplementation(placedAt(500, 48));

  fireEvent.scroll(scroll, { nativeEvent: { contentOffset: { y: 20 } } });
  fireEvent(screen.getByLabelText('Comment'), 'focus');
  expect(scroll.instance.scrollTo).not.toHaveBeenCalled();

  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  fireEvent(scroll, 'layout');
  expect(scroll.instance.scrollTo).toHaveBeenCalledWith({ y: 212 });
});

test('a render error shows a screen to recover from', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let deal;
  const Fragile = () => <Text>{deal.model}</Text>;
  show(
    <ErrorBoundary onRecover={() => (deal = { model: 'Grandeur' })}>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(screen.getByText('This screen ran into a problem')).toBeVisible();

  await tap('Reopen the app');
  expect(screen.getByText('Grandeur')).toBeVisible();
  logged.mockRestore();
});

test('Hangul is set in Pretendard on an English screen', () => {
  show(
    <>
      <Text>Call 김민준</Text>
      <Text>Call back</Text>
    </>,
  );
  expect(screen.getByText('Call 김민준')).toHaveStyle({
    fontFamily: fonts.koreanRegular,
  });
  expect(screen.getByText('Call back')).toHaveStyle({
    fontFamily: fonts.regular,
  });
});
