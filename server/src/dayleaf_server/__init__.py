"""Daily Guided and Yesterday prompts for the Dayleaf journal."""
