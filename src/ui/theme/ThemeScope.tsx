import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { SchemeContext } from './scheme';
import { cssVariables, type Scheme } from './tokens';

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  scheme: Scheme;
}

/** A view in which every colour token takes the value of one scheme. */
export function ThemeScope({ scheme, ...view }: ThemeScopeProps) {
  const variables = useMemo(() => vars(cssVariables(scheme)), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <View style={variables} {...view} />
    </SchemeContext>
  );
}
