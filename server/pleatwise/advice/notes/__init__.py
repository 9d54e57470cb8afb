"""The written parts of a room concept. A note states only what the room's profile shows."""
