"""HTTP routes, response models and the response cache."""
