"""Reads the parts of a response that tests compare."""


def get_error(response):
    return response.status_code, response.json()["code"]


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]
