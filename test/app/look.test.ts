import { execSync } from 'node:child_process';
import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { openApp, server } from './support';

/** Gives the app its classes as Metro compiles them for a phone; other tests run without styles. */
function compileStyles() {
  const env = { ...process.env, NATIVEWIND_OS: 'native' };
  const css = execSync('npx tailwindcss --input global.css', { env, stdio: 'pipe' });
  setupAllComponents();
  registerCSS(css.toString(), { inlineRem: 16 });
}

test('on a phone, tokens colour the page and its sheets in both themes', async () => {
  compileStyles();
  await openApp(server.team.patient, '/settings');
  const title = await screen.findByRole('heading', { name: 'Settings' });
  expect(title).toHaveStyle({ color: 'rgba(22, 25, 26, 1)', fontFamily: 'Manrope_800ExtraBold' });
  expect(screen.getByText('हिन्दी')).toHaveStyle({ fontFamily: 'NotoSansDevanagari_700Bold' });

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await userEvent.press(screen.getByRole('button', { name: 'Change your name' }));

  expect(title).toHaveStyle({ color: 'rgba(243, 245, 244, 1)' });
  expect(screen.getByRole('button', { name: 'Save' })).toHaveStyle({
    backgroundColor: 'rgba(243, 245, 244, 1)',
    minHeight: 56,
  });
});
