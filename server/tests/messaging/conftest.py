import pytest

from tests.support.safety import create_thread


@pytest.fixture
def thread(context, buyer, seller):
    return create_thread(context, buyer, seller)
