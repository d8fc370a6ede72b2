import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-final-form';

interface FormChangeListenerProps<Values> {
  onChange: (values: Values) => void;
}

/** Reports the enclosing form's values on each change, from the first edit on. */
export function FormChangeListener<Values>({
  onChange,
}: FormChangeListenerProps<Values>): null {
  const form = useForm<Values>();
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    let isEdited = false;
    return form.subscribe(
      ({ values, dirty = false }) => {
        isEdited ||= dirty;
        if (isEdited) {
          handleChange(values);
        }
      },
      { values: true, dirty: true }
    );
  }, [form]);
  return null;
}
