export function getCircleRoom(circleId: string): string {
    return `circle:${circleId}`;
}

export function getUserRoom(userId: string): string {
    return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
    return `session:${sessionId}`;
}
