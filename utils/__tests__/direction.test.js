import i18next from 'i18next';

import '../../locales';

test('a right-to-left name is isolated within its sentence', () => {
  expect(i18next.t('chat:typing.one', { name: 'نور' })).toBe('\u200e\u2068نور\u2069 is typing…');
});

test('any other name is written as it is', () => {
  expect(i18next.t('chat:typing.one', { name: 'Ash & <Fern>' })).toBe('Ash & <Fern> is typing…');
});
