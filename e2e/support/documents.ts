/** Returns a page that shows the document which `page` last sent to the print dialog. */
export async function openPrintedDocument(page) {
    const html = await page.locator('#print-frame').getAttribute('srcdoc');
    const documentPage = await page.context().newPage();
    await documentPage.setViewportSize({ width: 690, height: 1000 });
    await documentPage.setContent(html);
    return documentPage;
}

/** Returns the characters of the one-line `locator` as they appear from left to right. */
export function readVisualOrder(locator) {
    return locator.evaluate((element) => {
        const characters = [];
        const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
        while (walker.nextNode()) {
            const node = walker.currentNode;
            for (let index = 0; index < node.length; index++) {
                const range = new Range();
                range.setStart(node, index);
                range.setEnd(node, index + 1);
                const { left, width } = range.getBoundingClientRect();
                if (width > 0)
                    characters.push({ left, text: node.data[index] });
            }
        }
        return characters
            .sort((first, second) => first.left - second.left)
            .map(({ text }) => text)
            .join('');
    });
}
