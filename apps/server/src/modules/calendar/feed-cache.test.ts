import { expect, test, vi } from 'vitest';
import { FeedCache } from './feed-cache';

const createBuilder = (text = 'feed') => vi.fn(async () => Buffer.from(text));

test('a revision is built once, also for concurrent requests', async () => {
    const cache = new FeedCache(100);
    const buildContent = createBuilder();
    const getContent = () => cache.getContent('a', '1', buildContent);
    await Promise.all([getContent(), getContent()]);
    await getContent();
    expect(buildContent).toHaveBeenCalledTimes(1);
    expect(String(await cache.getContent('a', '2', createBuilder('new')))).toBe(
        'new',
    );
});

test('a failed build is repeated by the next request', async () => {
    const cache = new FeedCache(100);
    await expect(
        cache.getContent('a', '1', () => Promise.reject(new Error('timeout'))),
    ).rejects.toThrow('timeout');
    expect(String(await cache.getContent('a', '1', createBuilder()))).toBe(
        'feed',
    );
});

test('the least recently used circle is evicted beyond maxByteCount', async () => {
    const cache = new FeedCache(2);
    const builtIds = [];
    for (const circleId of ['a', 'b', 'a', 'c', 'a', 'b']) {
        const content = await cache.getContent(circleId, '1', async () => {
            builtIds.push(circleId);
            return Buffer.from(circleId);
        });
        expect(String(content)).toBe(circleId);
    }
    expect(builtIds).toEqual(['a', 'b', 'c', 'b']);
});
