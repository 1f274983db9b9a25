import type { ComponentChildren, ComponentProps, VNode } from 'preact';

interface FormProps {
  action: string;
  csrfToken: string;
  hiddenValues?: Record<string, string>;
  layout?: 'stack' | 'actions';
  children: ComponentChildren;
}

export function Form({ action, csrfToken, hiddenValues, layout = 'stack', children }: FormProps): VNode {
  return (
    <form class={layout} method="post" action={action}>
      {Object.entries({ ...hiddenValues, _csrf: csrfToken }).map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
      {children}
    </form>
  );
}

type FieldProps = ComponentProps<'input'> & { label: string; error?: string };

export function Field({ label, error, ...inputProps }: FieldProps): VNode {
  return (
    <label class="field">
      <span class="label">{label}</span>
      <input aria-invalid={error !== undefined} autofocus={error !== undefined} {...inputProps} />
      {error && (
        <span class="field-error" role="alert">
          {error}
        </span>
      )}
    </label>
  );
}
