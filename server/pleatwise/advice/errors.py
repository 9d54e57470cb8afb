class TooFewOptionsError(Exception):
    """The direction and the active catalog leave too little to choose from."""
