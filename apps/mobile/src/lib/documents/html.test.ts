import { expect, test } from 'vitest';
import { renderDocument, renderHtml, renderTable } from './html';

test('interpolated text is escaped once, in content and in attributes', () => {
    const text = `<b>&"'`;
    const escapedText = '&#60;b&#62;&#38;&#34;&#39;';
    expect(
        renderHtml`<p title="${text}">${[renderHtml`<i>${text}</i>`]}</p>`
            .source,
    ).toBe(`<p title="${escapedText}"><i>${escapedText}</i></p>`);
});

test('absent values render nothing, and zero renders', () => {
    expect(renderHtml`${null}${undefined}${false}${0}`.source).toBe('0');
});

test('markup in a title, subtitle, heading or cell stays text', () => {
    const text = '"</style></title><img>';
    const html = renderDocument({
        locale: 'en',
        title: text,
        subtitle: text,
        body: renderTable([text], [[text]]),
    });
    expect(html).not.toContain('<img');
    expect(html.match(/&#60;img&#62;/g)).toHaveLength(5);
});

test.each([
    ['he', 'rtl'],
    ['ar', 'rtl'],
    ['ru', 'ltr'],
    ['en', 'ltr'],
])('a document in %s is %s', (locale, direction) => {
    expect(
        renderDocument({ locale, title: '', subtitle: '', body: renderHtml`` }),
    ).toContain(`<html lang="${locale}" dir="${direction}">`);
});

test('the foot of every page repeats the title', () => {
    expect(
        renderDocument({
            locale: 'he',
            title: 'A"א',
            subtitle: '',
            body: renderHtml``,
        }),
    ).toContain(String.raw`content: "\41 \22 \5d0 "`);
});
