from dev.server.demo.tenant import DemoTenant


async def seed_reports(tenant: DemoTenant) -> None:
    pass
