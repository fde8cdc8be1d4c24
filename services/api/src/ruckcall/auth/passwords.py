from asyncio import to_thread

import bcrypt

MAX_PASSWORD_BYTES = 72
HASH_COST = 12


async def hash_password(password: str) -> str:
    password_hash = await to_thread(bcrypt.hashpw, password.encode(), bcrypt.gensalt(HASH_COST))
    return password_hash.decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        # Hashing takes as long as verifying, so the response time does not reveal an account.
        await hash_password(password)
        return False
    return await to_thread(bcrypt.checkpw, password.encode(), password_hash.encode())
