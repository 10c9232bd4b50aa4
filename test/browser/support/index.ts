export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { devicesOf } from './devices';
export { dialled } from './dialler';
export { DESK, SMALL_PHONE, test } from './fixtures';
export { getByActiveText } from './locators';
