import { format } from "date-fns/format"
import { isSameDay } from "date-fns/isSameDay"
import { subDays } from "date-fns/subDays"

import { defineRoute } from "./route"

export const analyticsRoutes = [
  defineRoute("get", "/api/analytics", ({ state, query: { target, range = 7 } }) => {
    const visits = state.visits.filter((visit) => visit.targetId === target)
    const daily_counts = Array.from({ length: range }, (_, index) => {
      const day = subDays(state.getTime(), range - 1 - index)
      const visit_count = visits.filter((visit) => isSameDay(visit.at, day)).length
      return { date: format(day, "yyyy-MM-dd"), visit_count }
    })
    return {
      daily_counts,
      total_count: daily_counts.reduce((sum, day) => sum + day.visit_count, 0),
    }
  }),
]
