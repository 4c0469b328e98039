"""HTTP caching of published prompt sets, which never change."""

import hashlib
from dataclasses import dataclass
from typing import Self

from fastapi import Response

from dayleaf_server.api.schemas import PromptList

IMMUTABLE = "public, max-age=31536000, immutable"
NO_STORE_HEADERS = {"Cache-Control": "no-store"}


@dataclass(frozen=True, slots=True)
class CachedResponse:
    """A PromptList that is validated and serialised once, then sent many times."""

    body: bytes
    etag: str

    @classmethod
    def from_prompt_list(cls, prompt_list: PromptList) -> Self:
        body = prompt_list.model_dump_json().encode()
        return cls(body, f'"{hashlib.sha256(body).hexdigest()[:32]}"')

    def build_response(self, if_none_match: str) -> Response:
        headers = {"Cache-Control": IMMUTABLE, "ETag": self.etag}
        # The quotes delimit the tag, so a substring test covers lists and W/ prefixes.
        if self.etag in if_none_match or if_none_match == "*":
            return Response(status_code=304, headers=headers)
        return Response(self.body, media_type="application/json", headers=headers)
