async def test_private_response_is_not_cacheable(client, factory):
    headers = await factory.create_headers(await factory.create_user())

    response = await client.get("/me", headers=headers)

    assert response.headers["Cache-Control"] == "no-store"
