import { Migrator } from 'kysely';
import type { Database } from './database';
import * as core from './migrations/001-core';
import * as notifications from './migrations/002-notifications';
import * as vitals from './migrations/003-vitals';
import * as calendar from './migrations/004-calendar';
import * as medications from './migrations/005-medications';
import * as tasks from './migrations/006-tasks';
import * as notes from './migrations/007-notes';
import * as payroll from './migrations/008-payroll';
import * as expenses from './migrations/009-expenses';
import * as chat from './migrations/010-chat';
import * as members from './migrations/011-members';

/** A released migration never changes; a change of schema or record shape is a new entry. */
const MIGRATIONS = {
    '001-core': core,
    '002-notifications': notifications,
    '003-vitals': vitals,
    '004-calendar': calendar,
    '005-medications': medications,
    '006-tasks': tasks,
    '007-notes': notes,
    '008-payroll': payroll,
    '009-expenses': expenses,
    '010-chat': chat,
    '011-members': members,
};

/** Applies the pending migrations in one transaction, under a lock shared by all instances. */
export async function migrateDatabase(db: Database): Promise<void> {
    const migrator = new Migrator({
        db,
        provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
}
