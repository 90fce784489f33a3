import { useEffect, useRef, type ReactNode } from 'react';

interface Props {
  labels: { title: string; confirm: string; cancel: string };
  canConfirm: boolean;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

export function SystemSheet({
  labels,
  canConfirm,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const dialog = useRef<HTMLDialogElement>(null);
  useEffect(() => dialog.current?.showModal(), []);
  return (
    <dialog
      ref={dialog}
      className="sheet"
      aria-label={labels.title}
      onCancel={onCancel}
      // The app's pressable ancestors would take the click for their own.
      onClick={event => event.stopPropagation()}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm();
        }}
      >
        <h2>{labels.title}</h2>
        {children}
        <footer>
          <button type="button" onClick={onCancel}>
            {labels.cancel}
          </button>
          <button type="submit" disabled={!canConfirm}>
            {labels.confirm}
          </button>
        </footer>
      </form>
    </dialog>
  );
}
