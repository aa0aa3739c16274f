import { extendTailwindMerge } from "tailwind-merge"

/** Joins class names; of two that conflict, the later wins. */
export const mergeClassNames = extendTailwindMerge({
  // Every font-* class sets the font family (see global.css), so they all conflict.
  extend: {
    conflictingClassGroups: { "font-family": ["font-weight"], "font-weight": ["font-family"] },
  },
})
