import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type JSX } from 'react';
import { sendDeviceEvent } from '../device/deviceState';

type Action<Field extends string> = (
  values: Record<Field, string>
) => Promise<unknown>;

interface ActionFormProps<Field extends string> {
  title: string;
  status: string;
  /** Labels and their first values. */
  fields: Record<Field, string>;
  /** Labels and their requests; a false one is not offered. */
  actions: Record<string, Action<Field> | false>;
  isOpen?: boolean;
}

/** One back-office record, with the requests that can be made on it. */
export function ActionForm<Field extends string>({
  title,
  status,
  fields,
  actions,
  isOpen,
}: ActionFormProps<Field>): JSX.Element {
  const queryClient = useQueryClient();
  const [edits, setEdits] = useState<Partial<Record<Field, string>>>({});
  const values = { ...fields, ...edits };
  const request = useMutation({
    mutationFn: (action: Action<Field>) => action(values),
    onSuccess() {
      sendDeviceEvent({ type: 'foreground' });
      return queryClient.invalidateQueries();
    },
  });

  return (
    <details open={isOpen} aria-label={title}>
      <summary>
        {title} <span className="status">{status.replaceAll('_', ' ')}</span>
      </summary>
      <div className="fields">
        {Object.entries<string>(values).map(([label, value]) => (
          <label key={label}>
            {label}
            <input
              value={value}
              onChange={(event) =>
                setEdits({ ...edits, [label]: event.target.value })
              }
            />
          </label>
        ))}
      </div>
      <div className="actions">
        {Object.entries(actions).map(
          ([label, action]) =>
            action && (
              <button
                key={label}
                disabled={request.isPending}
                onClick={() => request.mutate(action)}
              >
                {label}
              </button>
            )
        )}
      </div>
      {request.error && <p role="alert">{request.error.message}</p>}
    </details>
  );
}
