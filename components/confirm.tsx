import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { Dialog, type Question } from './Dialog';

interface Asked extends Question {
  answer(agreed: boolean): void;
}

type Show = (update: (current: Asked | null) => Asked | null) => void;

const ShowContext = createContext<Show>(() => {
  throw new Error('useConfirm needs a ConfirmProvider above it');
});

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [asked, show] = useState<Asked | null>(null);
  return (
    <ShowContext value={show}>
      {children}
      {asked && (
        <Dialog
          {...asked}
          onConfirm={() => asked.answer(true)}
          onCancel={() => asked.answer(false)}
        />
      )}
    </ShowContext>
  );
}

/** `if (await confirm({...}))`. A question is declined when the screen that asked it goes away. */
export function useConfirm() {
  const show = useContext(ShowContext);
  const latest = useRef<Asked>(null);
  useEffect(() => () => latest.current?.answer(false), []);

  return useCallback(
    (question: Question) =>
      new Promise<boolean>(resolve => {
        latest.current?.answer(false);
        const asked: Asked = {
          ...question,
          answer(agreed) {
            show(current => (current === asked ? null : current));
            resolve(agreed);
          },
        };
        latest.current = asked;
        show(() => asked);
      }),
    [show],
  );
}
