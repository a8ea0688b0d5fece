from dev.server.demo.tenant import DemoTenant


async def seed_tasks(tenant: DemoTenant) -> None:
    pass
