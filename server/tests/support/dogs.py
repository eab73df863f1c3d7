def post_dog(user, **fields):
    defaults = {"name": "Kong", "breed": "shiba", "sex": "male", "neutered": True, "weightKg": 8.2}
    return user.post("/dogs", json=defaults | fields)
