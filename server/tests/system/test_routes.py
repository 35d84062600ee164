def test_health_reports_ok(connect):
    assert connect().get("/health").json == {"status": "ok"}


def test_config_publishes_limits_without_a_token(connect):
    assert connect().get("/config").json["limits"]["maxTitleLength"] == 80


def test_unknown_route_returns_code_and_message(connect):
    response = connect().get("/missing")

    assert response.status_code == 404
    assert response.json.keys() == {"code", "message"}


def test_response_carries_request_id(connect):
    assert connect().get("/health").headers["X-Request-Id"]
