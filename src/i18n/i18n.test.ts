it('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
  delete Intl.PluralRules;
  const { t } = jest.requireActual('./i18n');
  expect([1, 2].map((count) => t('common.stars', { count }))).toEqual(['1 star', '2 stars']);
});
