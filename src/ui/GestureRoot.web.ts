// The web build uses pointer events, which need no root view.
export { Fragment as GestureRoot } from 'react';
