export const definedTasks = new Map();

export function defineTask(name, runTask) {
    definedTasks.set(name, runTask);
}
