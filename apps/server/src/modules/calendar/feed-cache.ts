interface CacheEntry {
    revision: string;
    content: Promise<Buffer>;
    /** 0 until `content` resolves. */
    byteCount: number;
}

/** Holds one revision of each circle's feed, and evicts the least recently used beyond `maxByteCount`. */
export class FeedCache {
    /** By circle id, in order of use. */
    private readonly entries = new Map<string, CacheEntry>();
    private byteCount = 0;

    constructor(private readonly maxByteCount: number) {}

    /** Concurrent calls for one revision share one `buildContent`. A failure is not cached. */
    async getContent(
        circleId: string,
        revision: string,
        buildContent: () => Promise<Buffer>,
    ): Promise<Buffer> {
        const previousEntry = this.entries.get(circleId);
        const entry = {
            revision,
            content:
                previousEntry?.revision === revision
                    ? previousEntry.content
                    : buildContent(),
            byteCount: 0,
        };
        this.deleteEntry(circleId);
        this.entries.set(circleId, entry);
        const isCurrent = (): boolean => this.entries.get(circleId) === entry;

        try {
            const content = await entry.content;
            if (isCurrent()) {
                entry.byteCount = content.length;
                this.byteCount += content.length;
                this.evictEntries();
            }
            return content;
        } catch (error) {
            if (isCurrent()) this.deleteEntry(circleId);
            throw error;
        }
    }

    private deleteEntry(circleId: string): void {
        this.byteCount -= this.entries.get(circleId)?.byteCount ?? 0;
        this.entries.delete(circleId);
    }

    private evictEntries(): void {
        for (const circleId of this.entries.keys()) {
            if (this.byteCount <= this.maxByteCount) return;
            this.deleteEntry(circleId);
        }
    }
}
