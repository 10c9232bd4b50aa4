import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input, type TypedFieldProps } from './Input';

/** Its label doubles as the placeholder. */
export function SearchField(input: Omit<TypedFieldProps, 'hint' | 'error'>) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-full border bg-card pl-4 ${focused ? 'border-accent web:ring-1 web:ring-accent' : 'border-line'}`}
    >
      <Icon icon={Search} tone="muted" size={20} />
      <Input
        placeholder={input.label}
        inputMode="search"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        onFocusChange={setFocused}
        className="min-h-12 flex-1"
        {...input}
      />
      {input.value ? (
        <IconButton
          variant="plain"
          icon={X}
          label={t('ui.clear')}
          onPress={() => input.onChange('')}
        />
      ) : null}
    </View>
  );
}
