import { FieldError } from './form/FieldError';
import { Row, type RowProps } from './Row';
import { Tick } from './Tick';

export interface ToggleProps extends Pick<RowProps, 'detail' | 'icon' | 'tone' | 'disabled'> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is ticked as a whole. Put it in a `RowGroup`. */
export function Checkbox(props: ToggleProps & { error?: string }) {
  const { label, detail, icon, tone, disabled, value, onChange, error } = props;
  return (
    <Row
      role="checkbox"
      aria-checked={value}
      title={label}
      onPress={() => onChange(!value)}
      trailing={<Tick done={value} />}
      {...{ detail, icon, tone, disabled }}
    >
      <FieldError error={error} />
    </Row>
  );
}
