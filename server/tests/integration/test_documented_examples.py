import asyncio
import os
import re
from pathlib import Path

from tests.routes.entities import create_entities
from tests.server_processes import run_server_process

API_GUIDE = (Path(__file__).parents[3] / "docs" / "api.md").read_text(encoding="utf-8")
EXAMPLE_SCRIPT = "".join(re.findall(r"```sh\n(.*?)```", API_GUIDE, flags=re.DOTALL))


async def test_examples_of_the_api_guide_run_as_written(settings, tenant, tmp_path):
    ids = await create_entities(tenant)
    body = {"label": "Examples", "rights": ["viewAll", "runReports", "planTasks"]}
    key = (await tenant.admin.post("/api-keys", json=body)).json()["key"]

    async with run_server_process(settings) as server:
        variables = {"PATH": os.environ["PATH"], "WAYPOST_URL": server.url, "WAYPOST_KEY": key}
        shell = await asyncio.create_subprocess_exec(
            "bash", "-euo", "pipefail", "-c", EXAMPLE_SCRIPT, cwd=tmp_path, env=variables
        )
        assert await shell.wait() == 0

    assert (tmp_path / f"media-{ids['media_id']}").exists()
