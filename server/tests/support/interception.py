from contextlib import contextmanager
from unittest.mock import patch


@contextmanager
def intercept_method(instance, name, before=None):
    """Yield a mock that records the calls of a method, and runs `before` ahead of each."""
    method = getattr(instance, name)
    errors = []

    def call_method(*arguments):
        try:
            if before is not None:
                before()
        except Exception as error:
            # Tasks catch exceptions, which would hide a failure of `before` from the test.
            errors.append(error)
        return method(*arguments)

    with patch.object(instance, name, side_effect=call_method) as mock:
        yield mock
    if errors:
        raise errors[0]
    assert before is None or mock.called
