import type { ReactNode } from "react";
import { create } from "zustand";

type Dialog = { id: number; title?: string; content: ReactNode; dismiss: () => void };

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

let lastDialogId = 0;

/** Shows a sheet, and resolves with the value that it passes to `close`, or `undefined` if dismissed. */
export const showDialog = <Result>(
  title: string | undefined,
  renderContent: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> =>
  new Promise((resolve) => {
    useDialogStore.getState().dialog?.dismiss();
    const id = ++lastDialogId;
    const close = (result?: Result) => {
      useDialogStore.setState((state) => (state.dialog?.id === id ? { dialog: null } : state));
      resolve(result);
    };
    useDialogStore.setState({
      dialog: { id, title, content: renderContent(close), dismiss: () => close() },
    });
  });
