"""Design advice from a photo and a direction, without a database. See docs/recommendations.md."""
