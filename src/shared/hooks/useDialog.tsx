import { useState, type ComponentType, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';

export interface DialogProps<Input, Answer = never> {
  visible: boolean;
  input: Input;
  /** Closes the dialog. Null means cancelled. */
  onAnswer: (answer: Answer | null) => void;
}

interface Dialog<Input, Answer> {
  /** Each opening mounts the sheet afresh. It stays mounted after its answer, to slide out. */
  element: ReactNode;
  isOpen: boolean;
  open(input: Input): Promise<Answer | null>;
}

/** Lets an async flow await the user's answer to a sheet. */
export function useDialog<Input, Answer>(
  DialogSheet: ComponentType<DialogProps<Input, Answer>>,
): Dialog<Input, Answer> {
  const [opening, setOpening] = useState<{
    key: string;
    props: DialogProps<Input, Answer>;
  } | null>(null);

  const open = (input: Input): Promise<Answer | null> =>
    new Promise(resolve => {
      const key = createUuid();
      const onAnswer = (answer: Answer | null): void => {
        setOpening(current =>
          current?.key === key
            ? { key, props: { ...current.props, visible: false } }
            : current,
        );
        resolve(answer);
      };
      setOpening({ key, props: { visible: true, input, onAnswer } });
    });

  return {
    element: opening && <DialogSheet key={opening.key} {...opening.props} />,
    isOpen: opening?.props.visible ?? false,
    open,
  };
}
