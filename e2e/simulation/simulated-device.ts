import { DomainError } from '@marva/domain/errors';
import { addMinutes } from '@marva/domain/time/zoned-time';
import {
    ConnectionError,
    createHttpClient,
} from '../../apps/mobile/src/api/http-client';
import { SyncEngine } from '../../apps/mobile/src/sync/sync-engine';
import { createMemoryStorage } from '../../apps/mobile/src/sync/testing/memory-storage';
import { createSeededRandom } from '../../dev/random';

const QUEUE_KEY_PREFIX = 'marva/queue/';

/** The app's real sync engine behind a faulty network, on a device whose process can die at any storage step. */
export class SimulatedDevice {
    items = new Map();
    isOffline = false;
    hasFaults = true;
    /** Every mutation that reached storage, by idempotency key. */
    storedMutations = new Map();
    /** The `commit` values of all responses, by idempotency key. */
    commitsByKey = new Map();
    /** The idempotency keys that reached the server. */
    sentKeys = new Set();
    faultCounts = {
        droppedRequest: 0,
        droppedResponse: 0,
        crash: 0,
        expiredToken: 0,
    };
    /** The storage step at which the next crash occurs; each crash uses the following step number. */
    stepsUntilCrash = Infinity;

    constructor({ server, member, seed, skewMinutes, onCommit }) {
        Object.assign(this, {
            server,
            member,
            skewMinutes,
            onCommit,
            token: member.token,
            random: createSeededRandom(seed),
        });
    }

    getNow = () => addMinutes(this.server.clock.getNow(), this.skewMinutes);

    injectFault(name, probability) {
        const isInjected =
            this.hasFaults && this.random.pickBoolean(probability);
        if (isInjected) this.faultCounts[name]++;
        return isInjected;
    }

    async startProcess() {
        await this.killProcess();
        const appProcess = { isAlive: true };
        const sendRequest = createHttpClient(this.server.url, () => this.token);
        const storage = createMemoryStorage(this.items);
        storage.beforeOperation = (name, key, value) => {
            if (appProcess.isAlive && --this.stepsUntilCrash < 0) {
                this.stepsUntilCrash = Infinity;
                this.faultCounts.crash++;
                appProcess.isAlive = false;
            }
            if (!appProcess.isAlive) throw new Error('the process was killed');
            if (name === 'setItem' && key.startsWith(QUEUE_KEY_PREFIX)) {
                const entry = JSON.parse(value);
                this.storedMutations.set(entry.id, entry);
            }
        };

        this.appProcess = appProcess;
        this.engine = new SyncEngine({
            userId: this.member.id,
            storage,
            getNow: this.getNow,
            sendRequest: async (request) => {
                if (
                    !appProcess.isAlive ||
                    this.isOffline ||
                    this.injectFault('droppedRequest', 0.08)
                )
                    throw new ConnectionError('request dropped');
                const [result] = await Promise.allSettled([
                    sendRequest(request),
                ]);
                this.sentKeys.add(request.idempotencyKey);
                if (result.value?.commit) {
                    // An online-only mutation is sent without being stored.
                    if (result.value.changes.length > 0)
                        this.onCommit(
                            this.storedMutations.get(request.idempotencyKey) ??
                                this.lastSubmission,
                        );
                    this.commitsByKey.set(
                        request.idempotencyKey,
                        new Set(
                            this.commitsByKey.get(request.idempotencyKey),
                        ).add(result.value.commit),
                    );
                }
                if (this.injectFault('droppedResponse', 0.12))
                    throw new ConnectionError('response dropped');
                if (result.reason) throw result.reason;
                return result.value;
            },
        });
        await this.engine.setCircles([this.member.circleId]);
        await this.engine.flushQueue();
    }

    async killProcess() {
        if (this.appProcess) this.appProcess.isAlive = false;
        await this.engine?.stopSync();
    }

    listUnsentMutations() {
        return this.engine.store
            .getState()
            .queue.filter(({ id }) => !this.sentKeys.has(id));
    }

    scheduleCrash() {
        this.stepsUntilCrash = this.faultCounts.crash % 12;
    }

    expireToken() {
        this.faultCounts.expiredToken++;
        this.token = 'expired';
    }

    /** Restarts a dead process, signs in again after a 401, then sends and pulls. */
    async recoverAndSync() {
        if (this.engine.store.getState().connection === 'unauthenticated') {
            this.token = (
                await this.server.signIn(this.member.name, {
                    subject: this.member.subject,
                })
            ).token;
        }
        if (!this.appProcess.isAlive) await this.startProcess();
        await this.engine.resumeSync();
    }

    /** Returns true when the app would have shown the write as saved. */
    async submitMutation(mutation, input) {
        this.lastSubmission = { name: mutation.name, input };
        try {
            await this.engine.submitMutation(
                this.member.circleId,
                mutation,
                input,
            );
            return true;
        } catch (error) {
            if (
                error instanceof DomainError ||
                error instanceof ConnectionError ||
                !this.appProcess.isAlive
            )
                return false;
            throw error;
        } finally {
            await this.engine.flushQueue();
        }
    }
}
