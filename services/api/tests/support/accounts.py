"""The steps of signing in and inviting, as the app performs them."""

from tests.support.api_client import ApiClient
from tests.support.division_factory import PASSWORD
from tests.support.mailbox import get_magic_token


def build_signed_in_client(app, sign_in_response):
    return ApiClient(app, token=sign_in_response.raise_for_status().json()["token"])


async def post_login(app, email, password=PASSWORD, **fields):
    body = {"email": email, "password": password, **fields}
    return await ApiClient(app).post("/auth/login", json=body)


async def post_magic_token(app, token):
    return await ApiClient(app).post("/auth/magic", json={"token": token})


async def post_sign_in_link(app, email):
    return await ApiClient(app).post("/auth/sign-in-link", json={"email": email})


async def post_invitation(admin_client, *emails, role="family", **fields):
    return await admin_client.post("/members", json={"emails": emails, "role": role, **fields})


async def receive_invitation_token(admin_client, mailbox, email, role="family"):
    await post_invitation(admin_client, email, role=role)
    [invitation] = await mailbox.receive_emails()
    return get_magic_token(invitation)


async def receive_sign_in_token(app, mailbox, email):
    await post_sign_in_link(app, email)
    [sign_in_email] = await mailbox.receive_emails()
    return get_magic_token(sign_in_email)


async def get_account(client):
    return (await client.get("/account")).raise_for_status().json()


async def get_member(admin_client, email):
    members = (await admin_client.get("/members")).raise_for_status().json()
    [member] = [member for member in members if member["email"] == email]
    return member


async def create_second_membership(division, member, role, **values):
    return await division.create_member(role, user_id=member.user_id, email=member.email, **values)
