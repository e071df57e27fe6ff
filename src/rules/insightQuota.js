export const countUsedInsights = (settings, today) =>
  settings.lastInsightDate === today ? settings.insightsUsedToday : 0;

export const countRemainingInsights = (settings, tier, today) =>
  Math.max(0, tier.insightsPerDay - countUsedInsights(settings, today));
