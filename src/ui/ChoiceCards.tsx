import { View } from 'react-native';
import { ChoiceCard } from './ChoiceCard';
import { Grid, type GridProps } from './Grid';
import type { ChoiceProps, OptionValue } from './option';

type ChoiceCardsProps<Value extends OptionValue> = ChoiceProps<Value> & Pick<GridProps, 'columns'>;

/** One choice among a few cards. */
export function ChoiceCards<Value extends OptionValue>(props: ChoiceCardsProps<Value>) {
  const { label, options, value, onChange, columns } = props;
  return (
    <View role="radiogroup" aria-label={label}>
      <Grid columns={columns}>
        {options.map((option) => (
          <ChoiceCard
            key={option.value}
            label={option.label}
            detail={option.detail}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Grid>
    </View>
  );
}
