/** The length of the registry, for screens that need nothing else from it. A test keeps it equal. */
export const TOOL_COUNT = 45
