async def test_health_returns_ok(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}
