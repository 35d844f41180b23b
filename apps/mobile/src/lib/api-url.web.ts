/** The server's origin: the page's own, unless the build names another. */
export function getApiUrl(): string {
    return new URL(process.env.EXPO_PUBLIC_API_URL || window.location.href)
        .origin;
}
