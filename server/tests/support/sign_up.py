"""The requests of someone who is not signed in."""

EMAIL = "ada@example.com"
PASSWORD = "correct horse"


def sign_up(server, email=EMAIL, password=PASSWORD, **fields):
    return server.client.post(
        "/auth/sign-up", json={"email": email, "password": password, **fields}
    )


def sign_in(server, email=EMAIL, password=PASSWORD):
    return server.client.post("/auth/sign-in", json={"email": email, "password": password})


def verify_email(server, code, email=EMAIL, password=PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return server.client.post("/auth/verify-email", json=body)


def receive_code(server, email=EMAIL):
    server.run_tasks()
    return server.inbox.list_mails(email)[0].code


def register_account(server, email=EMAIL, password=PASSWORD, **fields):
    sign_up(server, email, password, **fields)
    response = verify_email(server, receive_code(server, email), email, password)
    return server.open_session(response.json()["token"])


def alter_code(code):
    return code[:-1] + str((int(code[-1]) + 1) % 10)
