/** Returns a screen case's `path`: the URL that `buildPath` gives for the first item of `listPath` that satisfies `isMatch`. */
export const createPathResolver =
    (listPath, isMatch, buildPath) => async (member) =>
        buildPath((await member.listItems(listPath)).find(isMatch));
