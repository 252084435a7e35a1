import { html } from './html';

it('escapes interpolated text', () => {
  expect(html`<b>${'<i>"Rye" & spelt'}</b>`.markup).toBe(
    '<b>&lt;i&gt;&quot;Rye&quot; &amp; spelt</b>',
  );
});

it('nests markup without escaping it again', () => {
  const items = ['&', 'b'].map((text) => html`<i>${text}</i>`);
  expect(html`<b>${items}</b>`.markup).toBe('<b><i>&amp;</i><i>b</i></b>');
});
