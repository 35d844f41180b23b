// Android's browsers then shorten the page for the keyboard. Safari ignores the setting and pans the page instead.
(document.querySelector('meta[name=viewport]') as HTMLMetaElement).content +=
    ', interactive-widget=resizes-content';

export { Fragment as KeyboardFrame } from 'react';
